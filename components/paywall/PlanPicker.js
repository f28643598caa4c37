import { View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { PLAN_LABELS } from '../../constants/premium';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Skeleton from '../Skeleton';
import TileRow, { useTileFlex } from '../TileRow';

export function PlanSkeletons() {
  const styles = useStyles();
  const tileFlex = useTileFlex();
  return (
    <TileRow accessible role="progressbar" aria-label="Loading prices">
      {Object.keys(PLAN_LABELS).map((productId) => (
        <Card key={productId} style={[styles.plan, styles.skeleton, tileFlex]}>
          <Skeleton width={52} height={12} />
          <Skeleton width={84} height={20} />
          <Skeleton width={60} height={10} />
        </Card>
      ))}
    </TileRow>
  );
}

export default function PlanPicker({ products, selectedProductId, isDisabled, onSelect }) {
  const styles = useStyles();
  const tileFlex = useTileFlex();
  return (
    <TileRow role="radiogroup" aria-label="Plan">
      {products.map(({ id, displayPrice }) => {
        const { name, period } = PLAN_LABELS[id];
        const isSelected = id === selectedProductId;
        return (
          <Card
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${displayPrice} ${period}`}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, tileFlex, isSelected && styles.selectedPlan]}
          >
            <View style={styles.nameLine}>
              <AppText variant="label">{name}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'premiumText' : 'mutedText'}
              />
            </View>
            <AppText variant="value">{displayPrice}</AppText>
            <AppText variant="footnote" color="mutedText">
              {period}
            </AppText>
          </Card>
        );
      })}
    </TileRow>
  );
}

const useStyles = createStylesHook((palette) => ({
  plan: { minHeight: 92, gap: 2, padding: 12, borderRadius: CONTROL_RADIUS },
  selectedPlan: { padding: 11, borderWidth: 2, borderColor: palette.premium },
  skeleton: { justifyContent: 'space-around' },
  nameLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
