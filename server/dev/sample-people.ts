import type { Role, User } from '../src/users/users.schemas.js';

export const SAMPLE_ORGANISATION_NAME = 'Halden Capital';
export const SAMPLE_PASSWORD = 'halden-sample-password';

export interface SamplePerson {
  displayName: string;
  email: string;
  title: string;
  department: string;
  extension: string;
  roles: Role[];
  active: boolean;
}

function createPerson(
  displayName: string,
  title: string,
  department: string,
  extension: string,
  overrides: Partial<SamplePerson> = {},
): SamplePerson {
  const localPart = displayName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .replaceAll(' ', '.');
  const email = `${localPart}@halden.example`;
  return { displayName, email, title, department, extension, roles: ['member'], active: true, ...overrides };
}

export const SAMPLE_PEOPLE = {
  elena: createPerson('Elena Rossi', 'Partner', 'M&A', '2100'),
  amara: createPerson('Amara Okafor', 'General Counsel', 'Legal', '2101', { roles: ['member', 'admin'] }),
  henrik: createPerson('Henrik Halden', 'Managing Partner', 'Executive Office', '2001'),
  claire: createPerson('Claire Dubois', 'Executive Assistant', 'Executive Office', '2002'),
  priya: createPerson('Priya Nair', 'Senior Counsel', 'Legal', '2107'),
  tomas: createPerson('Tomás Herrera', 'Legal Counsel', 'Legal', '2112'),
  jonas: createPerson('Jonas Weber', 'Director', 'M&A', '2140'),
  noah: createPerson('Noah Fischer', 'Associate', 'M&A', '2144', { active: false }),
  aisha: createPerson('Aisha Rahman', 'Vice President', 'M&A', '2146'),
  oliver: createPerson('Oliver Bennett', 'Analyst', 'M&A', '2151'),
  lucas: createPerson('Lucas Moreau', 'Head of Risk', 'Risk', '2215'),
  katarzyna: createPerson('Katarzyna Nowak', 'Credit Risk Analyst', 'Risk', '2219'),
  mei: createPerson('Mei Tanaka', 'Treasurer', 'Treasury', '2308'),
  daniel: createPerson('Daniel Kim', 'Treasury Analyst', 'Treasury', '2311'),
  ingrid: createPerson('Ingrid Solberg', 'Chief Financial Officer', 'Finance', '2350'),
  mateo: createPerson('Mateo Álvarez', 'Fund Controller', 'Finance', '2354'),
  sofia: createPerson('Sofia Lindgren', 'Head of Compliance', 'Compliance', '2400', {
    roles: ['member', 'auditor'],
  }),
  yusuf: createPerson('Yusuf Demir', 'Compliance Officer', 'Compliance', '2404'),
  charlotte: createPerson('Charlotte Hayes', 'Head of Investor Relations', 'Investor Relations', '2500'),
  omar: createPerson('Omar Haddad', 'Relationship Manager', 'Investor Relations', '2506'),
  wei: createPerson('Wei Zhang', 'Head of Research', 'Research', '2600'),
  zoe: createPerson('Zoë Janssen', 'Economist', 'Research', '2603'),
  samuel: createPerson('Samuel Adeyemi', 'Head of IT Security', 'Technology', '2700'),
  hanna: createPerson('Hanna Virtanen', 'Head of People', 'People', '2800'),
  ruth: createPerson('Ruth Keller', 'External Auditor', 'Audit', '2900', { roles: ['auditor'] }),
};

export type SamplePersonKey = keyof typeof SAMPLE_PEOPLE;
export type SampleUsers = Record<SamplePersonKey, User>;
