export { senderTo } from './deliver'
