export { bearerAccess, guest, type Access } from './access'
export { ApiError, invalidRequest, notFound, tooManyRequests, unauthorized } from './api-error'
export { defineRoute, RawJson, type Route } from './route'
