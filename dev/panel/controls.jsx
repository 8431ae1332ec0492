// The dev panel is plain HTML beside the phone, styled by dev/preview/public/index.html.

export function PanelSection ({ title, children }) {
  return <fieldset><legend>{title}</legend>{children}</fieldset>
}

export function PanelButton ({ label, onPress }) {
  return <button type='button' onClick={() => onPress()}>{label}</button>
}

export function PanelSwitch ({ label, value, onChange }) {
  return <label>{label}<input type='checkbox' checked={value} onChange={event => onChange(event.target.checked)} /></label>
}

/** `options` are `{ value, label }`, with values of any type. */
export function PanelSelect ({ label, value, options, onChange }) {
  return (
    <label>
      {label}
      <select value={options.findIndex(option => option.value === value)} onChange={event => onChange(options[event.target.value].value)}>
        {options.map((option, index) => <option key={index} value={index}>{option.label}</option>)}
      </select>
    </label>
  )
}
