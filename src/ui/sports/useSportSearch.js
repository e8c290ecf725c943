import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { normalizeSearchText } from '../../domain/normalizeSearchText'
import { SPORTS } from '../../domain/sports'
import { selectUser } from '../../store/auth/authSlice'

const FAMILIES = ['board', 'wheel', 'snow', 'foot', 'other']

/**
 * Returns the sports that match `query`, as `{ key, title, sports }` groups by family. With `hasOwnGroup` the rider's
 * own sports come first. A sport matches by its translated name or its English one, ignoring case and accents.
 */
export function useSportSearch(query, { hasOwnGroup = true } = {}) {
  const { t } = useTranslation()
  const ownSportIds = useSelector((state) => selectUser(state)?.sportIds)
  const searchKey = buildSearchKey(query)
  const getGroupKey = (sport) => (hasOwnGroup && ownSportIds?.includes(sport.id) ? 'own' : sport.family)
  const matches = SPORTS.filter((sport) =>
    [t(`sports.${sport.id}`), sport.name].some((name) => buildSearchKey(name).includes(searchKey)),
  )
  return ['own', ...FAMILIES]
    .map((key) => ({
      key,
      title: t(`sportPicker.groups.${key}`),
      sports: matches.filter((sport) => getGroupKey(sport) === key),
    }))
    .filter((group) => group.sports.length > 0)
}

function buildSearchKey(text) {
  return normalizeSearchText(text).replace(/[\s-]/g, '')
}
