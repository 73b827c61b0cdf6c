export { bearerAccess, guest, type Access } from './access'
export { ApiError, invalidRequest, notFound, tooLarge, tooManyRequests, unauthorized, unavailable } from './api-error'
export { limitWrites } from './caller-queues'
export { defineRoute, RawJson, type Route } from './route'
