export const SAMPLE_ADMIN_EMAIL = 'amara.okafor@halden.example';
export const SAMPLE_AUDITOR_EMAIL = 'ruth.keller@halden.example';
/** The member whose screens are captured. */
export const SAMPLE_MEMBER_EMAIL = 'elena.rossi@halden.example';
