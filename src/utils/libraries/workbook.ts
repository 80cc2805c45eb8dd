export { strFromU8, strToU8, type UnzipFileFilter, type Unzipped, unzipSync, zipSync } from 'fflate';
export { default as readXlsxFile, type Row, type Sheet, type SheetData } from 'read-excel-file/universal';
