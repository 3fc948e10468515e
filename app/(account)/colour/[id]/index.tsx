import { ColourDetail } from '@/ui/stock/ColourDetail';
import { ColourRoute } from '@/ui/stock/ColourRoute';

export default function ColourScreen() {
  return <ColourRoute>{(colour) => <ColourDetail colour={colour} />}</ColourRoute>;
}
