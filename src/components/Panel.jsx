import { Children, Fragment } from 'react';
import { View } from 'react-native';

export function Panel({ className = '', ...viewProps }) {
  return <View className={`rounded-panel bg-surface p-4 ${className}`} {...viewProps} />;
}

function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A panel of rows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <View className="overflow-hidden rounded-panel bg-surface py-1">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's slice of a `RowGroup`, for virtualized lists. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const topClasses = isFirst ? 'rounded-t-panel pt-1' : '';
  const bottomClasses = isLast ? 'rounded-b-panel pb-1' : '';
  return (
    <View className={`overflow-hidden bg-surface ${topClasses} ${bottomClasses}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
