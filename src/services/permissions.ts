export type Permissions = object;
