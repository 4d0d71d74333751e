import { toggleRole } from './member-form.rules';

it('replaces auditor with admin, since they exclude each other', () => {
  expect(toggleRole(['member', 'auditor'], 'admin')).toEqual(['member', 'admin']);
});

it('removes a role that is set', () => {
  expect(toggleRole(['member', 'admin'], 'member')).toEqual(['admin']);
});
