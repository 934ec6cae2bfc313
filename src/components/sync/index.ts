export { JoinSyncButton } from './join-sync-button';
export { SyncRows } from './sync-rows';
