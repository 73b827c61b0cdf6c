export type AccountRoutes = {
  SignIn: undefined
  Settings: undefined
}
