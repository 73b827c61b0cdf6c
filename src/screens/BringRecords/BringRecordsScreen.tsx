import { BringRecordsForm } from '@/features/join-household'

export const BringRecordsScreen = () => <BringRecordsForm />
