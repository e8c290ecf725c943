import { storedResponsesMigration } from '../api/storedResponses'
import { bugReportsMigration } from '../bugReports/bugReportQueue'
import { mediaMigration } from '../media/mediaRows'
import { messagesMigration } from '../messages/messagesMigration'
import { sessionsMigration } from '../sessions/sessionsMigration'
import { spotsMigration } from '../spots/spotRows'
import { statsMigration } from '../stats/statsQueries'
import { keyValueMigration } from './keyValueStorage'

/**
 * In order of application. A migration that has been released is never edited: add another.
 *
 * @type {{ name: string, statements: string[] }[]}
 */
export const MIGRATIONS = [
  keyValueMigration,
  storedResponsesMigration,
  sessionsMigration,
  statsMigration,
  spotsMigration,
  mediaMigration,
  bugReportsMigration,
  messagesMigration,
]
