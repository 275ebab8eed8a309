export { requestResetCode, resetPassword } from './password-reset'
export { register } from './registration'
export { changePassword, signIn } from './sign-in'
