export {
  checkPermission,
  showSystemSettings,
  type PermissionKind,
  type PermissionState,
  requestPermission,
} from './permissions'
export { usePermission } from './usePermission'
