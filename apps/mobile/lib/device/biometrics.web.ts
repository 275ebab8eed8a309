export async function hasBiometrics(): Promise<boolean> {
  return false
}

export async function verifyOwner(): Promise<'notSetUp'> {
  return 'notSetUp'
}
