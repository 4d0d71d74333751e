// One entry for both routes: Metro moves the modules that two on-demand chunks share into a chunk that loads at start.
export { AdminScreen } from './screens/admin.screen';
export { AuditLogScreen } from './screens/audit-log.screen';
