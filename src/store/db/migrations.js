import { storedResponsesMigration } from '../api/storedResponses'
import { mediaMigration } from '../media/mediaRows'
import { sessionsMigration } from '../sessions/sessionsMigration'
import { keyValueMigration } from './keyValueStorage'
import { spotsMigration } from '../spots/spotsDb'

/**
 * In order of application. A migration that has been released is never edited: add another.
 *
 * @type {{ name: string, statements: string[] }[]}
 */
export const MIGRATIONS = [
  keyValueMigration,
  storedResponsesMigration,
  sessionsMigration,
  spotsMigration,
  mediaMigration,
]
