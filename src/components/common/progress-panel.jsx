import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useServices } from '#app/hooks/use-services.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { DARK_COLORS } from '#app/styles/colors.js'
import { SPACE } from '#app/styles/tokens.js'
import { Button } from './button.jsx'
import { Panel } from './panel.jsx'
import { Row } from './stack.jsx'
import { Text } from './text.jsx'

/** `progress` is from 0 to 1. `children` go below the bar. */
export function ProgressPanel ({ label, progress, onCancel, children }) {
  return (
    <Panel style={styles.panel}>
      <Row isSpread style={styles.heading}>
        <Text variant='label' style={styles.label}>{label} · {Math.floor(progress * 100)}%</Text>
        {onCancel && <Button isCompact variant='plain' label='Cancel' accessibilityLabel={`Cancel: ${label}`} onPress={onCancel} style={styles.cancel} />}
      </Row>
      <View style={styles.barFrame}>
        <ProgressBar aria-label={label} progress={progress} color={DARK_COLORS.accent} style={styles.bar} />
      </View>
      {children}
    </Panel>
  )
}

/** A ProgressPanel for each running task, limited by `sessionId` and `kinds` when they are given. */
export function TaskPanels ({ sessionId, kinds }) {
  const { tasks } = useServices()
  return useSelector(selectTasks)
    .filter(task => (!sessionId || task.sessionId === sessionId) && (!kinds || kinds.includes(task.kind)))
    .map(task => <ProgressPanel key={task.id} label={task.label} progress={task.progress} onCancel={() => tasks.cancel(task.id)} />)
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0, gap: SPACE.xs },
  heading: { minHeight: 44 },
  label: { flex: 1 },
  cancel: { marginRight: -10 },
  barFrame: { height: 6 },
  bar: { height: 6, backgroundColor: DARK_COLORS.divider }
})
