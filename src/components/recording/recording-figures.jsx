import { useCallback, useState } from 'react'
import { shallowEqual, useSelector } from 'react-redux'
import { createObservable } from '#app/common/observable.js'
import { Figure } from '#app/components/common/figure.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsSpaceLow } from '#app/recording/space-estimator.js'
import { selectRemainingMs } from '#app/store/recording-slice.js'
import { useEverySecond } from './use-every-second.js'

const MAX_SHOWN_MINUTES = 180

const formatLoudness = integratedLufs => integratedLufs?.toFixed(1) ?? '---.-'

function selectSpaceFigure (state) {
  const remainingMs = selectRemainingMs(state)
  if (remainingMs === null) return { value: '--' }
  const minutes = Math.floor(remainingMs / 60_000)
  if (minutes >= MAX_SHOWN_MINUTES) return { value: Math.floor(minutes / 60), unit: 'h' }
  return { value: minutes, unit: 'min', tone: selectIsSpaceLow(state) ? 'warning' : 'text' }
}

export function RecordingFigures ({ markCount }) {
  const { recorder } = useServices()
  const spaceFigure = useSelector(selectSpaceFigure, shallowEqual)
  const [loudness] = useState(() => createObservable(recorder.getIntegratedLufs()))
  useEverySecond(useCallback(() => loudness.set(recorder.getIntegratedLufs()), [loudness, recorder]))

  return (
    <Row isSpread canWrap>
      <Figure label='Space' {...spaceFigure} />
      <Figure label='Loudness' unit='LUFS'>
        <LiveText label='Loudness' variant='figure' observable={loudness} formatValue={formatLoudness} characterCount={5} />
      </Figure>
      <Figure label='Marks' value={markCount} />
    </Row>
  )
}
