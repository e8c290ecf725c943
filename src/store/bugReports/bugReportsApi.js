import { buildPagedQuery } from '../api/buildPagedQuery'
import { api } from '../api/generated/api'

export const { useListBugReportPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listBugReportPages: build.infiniteQuery(buildPagedQuery({ buildRequest: () => ({ url: '/api/bug-reports' }) })),
  }),
})
