export * from './account/endpoints.js'
export * from './publishing/endpoints.js'
export * from './purchase/endpoints.js'
export * from './track-id/endpoints.js'
