import {keepPreviousData} from '@tanstack/react-query';
import {QueryState} from 'common/States';
import {useServiceQuery} from 'hooks/useService';
import {ShopContext} from 'hooks/useShop';
import {LocalizationContext} from 'localization';
import {createLocalizer} from 'localization/createLocalizer';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUserId} from 'store/session/slice';
import {createTheme, ThemeContext} from 'theme';

function ShopContexts({shop, children}) {
  const userId = useSelector(selectUserId);
  const {language, store} = shop;
  const {accentColor, fontFamily, fontScale, currency} = store ?? {};
  const theme = useMemo(
    () => createTheme({accentColor, fontFamily, fontScale}),
    [accentColor, fontFamily, fontScale],
  );
  const localizer = useMemo(
    () => createLocalizer({language, currency}),
    [language, currency],
  );
  // Locking takes effect before the shop has reloaded.
  const sessionShop = useMemo(
    () => (shop.user?.id === userId ? shop : {...shop, user: null}),
    [shop, userId],
  );

  return (
    <ShopContext value={sessionShop}>
      <ThemeContext value={theme}>
        <LocalizationContext value={localizer}>{children}</LocalizationContext>
      </ThemeContext>
    </ShopContext>
  );
}

/** Loads the shop and provides it with its theme and language. */
export function ShopProvider({children}) {
  const query = useServiceQuery(
    'shop',
    'getShop',
    {},
    {placeholderData: keepPreviousData, gcTime: 0},
  );
  return (
    <QueryState query={query}>
      {shop => <ShopContexts shop={shop}>{children}</ShopContexts>}
    </QueryState>
  );
}
