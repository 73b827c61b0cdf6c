export { describeChange } from './model/describe-change'
