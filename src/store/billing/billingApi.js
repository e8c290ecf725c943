import { localApi } from '../db/localApi'

export const { useListPlansQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPlans: build.query({
      query:
        () =>
        ({ services }) =>
          services.billing.getPlans(),
    }),
  }),
})
