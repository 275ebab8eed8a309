import type { DocumentCategory, DocumentTab, FileExtension } from '@coop/contracts'

export const script = `
create table "storedFiles" (
  key text primary key,
  "societyId" text not null references societies (id),
  name text not null,
  extension text not null,
  "sizeBytes" integer not null,
  "discardAfter" integer,
  unique ("societyId", key)
) strict;
create index stored_files_to_discard on "storedFiles" ("discardAfter")
  where "discardAfter" is not null;

create table documents (
  id text primary key,
  "societyId" text not null references societies (id),
  "memberId" text,
  category text not null,
  tab text not null,
  title text not null,
  "periodLabel" text,
  "searchText" text not null,
  "fileKey" text not null unique,
  "uploadedAt" integer not null,
  foreign key ("societyId", "memberId") references members ("societyId", id),
  foreign key ("societyId", "fileKey") references "storedFiles" ("societyId", key)
) strict;
create index documents_by_society on documents ("societyId", id);
create index documents_by_reader on documents ("societyId", "memberId", tab, id);
`

export interface StoredFileRow {
  /** Random. It is the file's name in the folder too. */
  key: string
  societyId: string
  name: string
  extension: FileExtension
  sizeBytes: number
  /** Null while a record holds the file. Otherwise, when it may be removed. */
  discardAfter: number | null
}

export interface DocumentRow {
  id: string
  societyId: string
  /** Null means the whole society. */
  memberId: string | null
  category: DocumentCategory
  /** Follows from the category, and is stored so that a tab is one stretch of an index. */
  tab: DocumentTab
  title: string
  periodLabel: string | null
  searchText: string
  fileKey: string
  uploadedAt: number
}

declare module '../tables' {
  interface Tables {
    storedFiles: StoredFileRow
    documents: DocumentRow
  }
}
