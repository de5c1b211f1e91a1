import { formatYen } from '@karaoke/client/format';
import { colors } from '@karaoke/client/tokens';
import type { BillItem, MenuItem } from '@karaoke/domain/contract';
import { searchKey } from '@karaoke/domain/input/text';
import { BILL } from '@karaoke/domain/limits';
import RestaurantRounded from '@mui/icons-material/RestaurantRounded';
import { Box, Button, Stack, TextField, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type BillDialogProps, useDialogWrite } from '../parts/bill-dialog';
import { EmptyState } from '../../components/EmptyState';
import { Field, NumberField, numberIn } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { Loaded } from '../../components/Loaded';
import { Pill } from '../parts/Pill';
import { useBranch } from '../queries';
import { useWords } from '../wording';
import { useBillWrite } from '../writes';
import { order, quantityOf } from './items';

const dish = {
  minHeight: 64,
  px: 1.5,
  gap: 1,
  justifyContent: 'space-between',
  textAlign: 'left',
  borderColor: colors.inputBorder,
} as const;

function Menu({
  menu,
  search,
  children,
}: {
  menu: MenuItem[];
  search: string;
  children: (item: MenuItem) => ReactNode;
}): ReactNode {
  const t = useWords();
  const found = menu.filter((item) => searchKey(item.category + item.name).includes(searchKey(search)));
  if (found.length === 0) return <EmptyState icon={<RestaurantRounded />} message={t('items.noMatch')} />;
  return [...new Set(found.map((item) => item.category))].map((category) => (
    <Stack key={category} spacing={1}>
      <Typography variant="h3">{category}</Typography>
      <Box sx={{ display: 'grid', gap: 1, gridTemplateColumns: 'repeat(auto-fill, minmax(190px, 1fr))' }}>
        {found.filter((item) => item.category === category).map(children)}
      </Box>
    </Stack>
  ));
}

/** Each press adds one, so a round of drinks is as many presses as glasses. */
export function MenuDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const branch = useBranch();
  const write = useBillWrite();
  const [search, setSearch] = useState('');
  const button = (item: MenuItem): ReactNode => {
    const quantity = quantityOf(bill.items, item);
    return (
      <Button
        key={`${item.name} ${item.priceYen}`}
        variant="outlined"
        color="inherit"
        onClick={() => write.mutate(order(bill.id, item, 1))}
        sx={dish}
      >
        <span>
          {item.name}
          <Typography component="span" variant="body2" color="textSecondary" sx={{ display: 'block' }}>
            {formatYen(item.priceYen)}
          </Typography>
        </span>
        {quantity > 0 && <Pill tone="notice" label={`×${quantity}`} />}
      </Button>
    );
  };
  return (
    <FormDialog
      title={t('items.menuTitle', { yen: formatYen(bill.itemsYen) })}
      maxWidth="md"
      write={write}
      onClose={onClose}
    >
      <TextField
        type="search"
        size="small"
        label={t('items.search')}
        value={search}
        onChange={({ target }) => setSearch(target.value)}
      />
      <Loaded query={branch}>
        {({ menu }) => (
          <Menu menu={menu} search={search}>
            {button}
          </Menu>
        )}
      </Loaded>
    </FormDialog>
  );
}

export function TypedItemDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const [write, send] = useDialogWrite(onClose);
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', price: '', quantity: '1' } });
  const [beforeFirstTry, setBeforeFirstTry] = useState<BillItem[]>();
  const run = handleSubmit(({ name, price, quantity }) => {
    const product = { name: name.trim(), priceYen: numberIn(price) };
    send(order(bill.id, product, numberIn(quantity), beforeFirstTry));
    setBeforeFirstTry(beforeFirstTry ?? bill.items);
  });
  return (
    <FormDialog
      title={t('items.typed')}
      submit={{ label: t('items.add'), run }}
      write={write}
      onClose={onClose}
    >
      <Field
        control={control}
        name="name"
        label={t('items.name')}
        autoFocus
        slotProps={{ htmlInput: { maxLength: BILL.maxItemNameLength } }}
      />
      <NumberField control={control} name="price" label={t('items.price')} min={0} max={BILL.maxPriceYen} />
      <NumberField
        control={control}
        name="quantity"
        label={t('items.quantity')}
        min={1}
        max={BILL.maxQuantity}
        step={1}
      />
    </FormDialog>
  );
}
