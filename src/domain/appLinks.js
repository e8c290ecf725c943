const SCHEME_PREFIX = 'gustline://'
const PARAMETER_PATTERN = /^[\w-]{1,100}$/

const SCREENS_BY_PATH = {
  'sign-in/:code': 'MagicLink',
  'verify-email/:code': 'VerifyEmail',
  sessions: 'MySessions',
  'sessions/:sessionId': 'SessionDetail',
  'spots/:spotId': 'SpotDetail',
  'riders/:riderId': 'RiderProfile',
  'follow-requests': 'FollowRequests',
  'conversations/:conversationId': 'Conversation',
  safety: 'Safety',
  sos: 'Sos',
  counter: 'LiveCounter',
  'linked-services': 'LinkedServices',
  'linked-services/:ticket': 'LinkedServices',
}

/**
 * Returns the screen that `link` opens, as `{ name, params }`, or null for an unknown link.
 * `link` is a path such as `spots/<id>`, with or without `gustline://`. A query string is ignored.
 */
export function resolveAppLink(link) {
  const path = (link.startsWith(SCHEME_PREFIX) ? link.slice(SCHEME_PREFIX.length) : link).split(/[?#]/)[0]
  const segments = path.split('/').filter(Boolean)
  for (const [pattern, name] of Object.entries(SCREENS_BY_PATH)) {
    const params = matchSegments(pattern.split('/'), segments)
    if (params) return { name, params }
  }
  return null
}

export function buildAppUrl(link) {
  return `${SCHEME_PREFIX}${link}`
}

function matchSegments(patternSegments, segments) {
  if (patternSegments.length !== segments.length) return null
  const params = {}
  for (const [index, patternSegment] of patternSegments.entries()) {
    if (patternSegment.startsWith(':') && PARAMETER_PATTERN.test(segments[index])) {
      params[patternSegment.slice(1)] = segments[index]
    } else if (patternSegment !== segments[index]) {
      return null
    }
  }
  return params
}
