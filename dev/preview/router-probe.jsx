import { useEffect } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

/** Reports `{ navigate, path }` to code outside React: tests and the screenshot script. */
export function RouterProbe ({ onChange }) {
  const navigate = useNavigate()
  const { pathname, search } = useLocation()
  useEffect(() => { onChange({ navigate, path: pathname + search }) }, [onChange, navigate, pathname, search])
  return null
}
