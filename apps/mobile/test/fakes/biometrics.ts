export const finger = { matches: true }

export const hasHardwareAsync = async () => true
export const isEnrolledAsync = async () => true
export const authenticateAsync = async () => ({ success: finger.matches })
