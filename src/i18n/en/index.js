import accounts from './accounts.json'
import common from './common.json'
import community from './community.json'
import explore from './explore.json'
import gpx from './gpx.json'
import live from './live.json'
import logbook from './logbook.json'
import maps from './maps.json'
import media from './media.json'
import messages from './messages.json'
import notifications from './notifications.json'
import recording from './recording.json'
import safety from './safety.json'
import sessions from './sessions.json'
import settings from './settings.json'
import spots from './spots.json'
import stats from './stats.json'
import sync from './sync.json'
import units from './units.json'
import wind from './wind.json'

export const englishBundles = [
  accounts,
  common,
  community,
  explore,
  gpx,
  live,
  logbook,
  maps,
  media,
  messages,
  notifications,
  recording,
  safety,
  sessions,
  settings,
  spots,
  stats,
  sync,
  units,
  wind,
]
