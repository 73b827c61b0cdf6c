export { finishFirstRun, useIsFirstRun } from './model/first-run'
export { FirstRun } from './ui/FirstRun'
