import { NewHouseholdForm } from '@/features/share-household'

export const NewHouseholdScreen = () => <NewHouseholdForm />
