export { PurchaseForm as default } from '@/ui/shopping/PurchaseForm';
