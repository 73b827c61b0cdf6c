export { cabinetMonographs } from './model/save-for-cabinet'
export { savedMonographs, setViewedAt, useSavedMonographs } from './model/saved'
export { useMonograph } from './model/useMonograph'
