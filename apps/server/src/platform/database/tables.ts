/** Each migration file adds the tables that it makes to this interface. */
export interface Tables {
  migrations: { name: string }
}
