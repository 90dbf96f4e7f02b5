import { Pagination, type PaginationProps } from '@mantine/core';

export function PageNumbers(props: Pick<PaginationProps, 'total' | 'value' | 'onChange'>) {
  return (
    <Pagination
      {...props}
      hideWithOnePage
      getItemProps={(number) => ({ 'aria-label': `Page ${number}` })}
      getControlProps={(control) => ({ 'aria-label': `Go to the ${control} page` })}
    />
  );
}
