export { strFromU8, unzipSync, zipSync } from 'fflate';
export { default as readXlsxFile, type Row, type Sheet, type SheetData } from 'read-excel-file/universal';
