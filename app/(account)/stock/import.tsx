export { StockImport as default } from '@/ui/stock/StockImport';
