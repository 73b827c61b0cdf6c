export { bearerAccess, guest, type Access } from './access'
export { ApiError, invalidRequest, notFound, tooLarge, tooManyRequests, unauthorized, unavailable } from './api-error'
export { defineRoute, RawJson, type Route } from './route'
