/** Props that let a screen reader step a value up and down. `onStep` gets 1 or -1. */
export function createAdjustableProps ({ label, valueText, onStep }) {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
  }
}
