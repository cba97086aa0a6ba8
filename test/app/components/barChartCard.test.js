import { fireEvent, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { BarChartCard } from '../../../src/components/index.js';
import { renderComponent } from '../../support/renderComponent.js';

test.each([0.5, 1, 3, 5, 7, 10, 37])(
  'a largest value of %d has only whole-number axis labels',
  value => {
    renderComponent(
      <BarChartCard title="Parts used" bars={[{ label: 'Mon', value }]} />,
    );
    fireEvent(screen.getByLabelText(`Mon ${value}`), 'layout', {
      nativeEvent: { layout: { width: 320, height: 176 } },
    });

    const axisValues = screen
      .UNSAFE_getAllByType(SvgText)
      .map(label => label.props.children)
      .filter(text => text !== 'Mon')
      .map(Number);
    expect(axisValues.length).toBeGreaterThan(1);
    expect(axisValues).toEqual(axisValues.map(Math.round));
  },
);
