import axios from 'axios'
import { SERVER_URL } from '../config'

const TIMEOUT_MS = 20_000

export const api = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS })
