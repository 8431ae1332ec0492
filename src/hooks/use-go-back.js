import { useLocation, useNavigate } from 'react-router-native'
import { paths } from '#app/paths.js'

/** Returns to the previous page, or to Library when there is none. */
export function useGoBack () {
  const navigate = useNavigate()
  const isFirstPage = useLocation().key === 'default'
  return () => isFirstPage ? navigate(paths.library, { replace: true }) : navigate(-1)
}
