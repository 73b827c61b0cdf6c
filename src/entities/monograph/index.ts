export { startSavingMonographs } from './model/save-for-cabinet'
export { setViewedAt, useSavedMonographs } from './model/saved'
export { useMonograph } from './model/useMonograph'
