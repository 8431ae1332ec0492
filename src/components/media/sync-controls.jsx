import { Button } from '#app/components/common/button.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Figure } from '#app/components/common/figure.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'

const STEPS_MS = [-100, -20, 20, 100]

const describeDirection = offsetMs => offsetMs < 0 ? 'earlier' : 'later'

export function SyncControls ({ session, style }) {
  const { filming } = useServices()
  const adjustmentMs = session.videoAdjustmentMs ?? 0
  const adjust = useAction(nextAdjustmentMs => filming.adjustVideoSync(session.id, nextAdjustmentMs))

  return (
    <Column gap='md' style={style}>
      <Row isSpread canWrap>
        <Figure label='Picture' value={Math.abs(adjustmentMs)} unit={adjustmentMs === 0 ? 'ms' : `ms ${describeDirection(adjustmentMs)}`} />
        <Button isCompact label='Reset' isDisabled={adjustmentMs === 0} onPress={() => adjust.run(0)} />
      </Row>
      <ButtonRow minButtonWidth={56}>
        {STEPS_MS.map(stepMs => (
          <Button
            key={stepMs}
            isCompact
            label={`${stepMs < 0 ? '−' : '+'}${Math.abs(stepMs)}`}
            accessibilityLabel={`Picture ${Math.abs(stepMs)} ms ${describeDirection(stepMs)}`}
            onPress={() => adjust.run(adjustmentMs + stepMs)}
          />
        ))}
      </ButtonRow>
      <Text variant='caption'>If you see a move before you hear it, tap +. Exports and clips follow this setting.</Text>
    </Column>
  )
}
