import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** @returns {import('./interfaces/services').Services} */
export function useServices() {
  return useContext(ServicesContext)
}
