export interface BrowseTables {}
