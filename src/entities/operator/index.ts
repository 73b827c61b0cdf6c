export { useOperator } from './api/useOperator'
export { ConsentText } from './ui/ConsentText'
export { OperatorCard } from './ui/OperatorCard'
