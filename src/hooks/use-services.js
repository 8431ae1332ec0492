import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** The devices and controllers. Those of an account exist only on pages behind the sign-in. */
export function useServices () {
  return useContext(ServicesContext)
}
