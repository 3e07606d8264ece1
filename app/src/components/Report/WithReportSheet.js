import { createElement } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ page: { flex: 1 } });

// Loaded on first use, since the sheet brings the animation and gesture libraries with it.
const ReportSheet = (props) => createElement(require('./components/ReportSheet').default, props);

/** A screen, with the sheet over it while there is a `report` to write. */
const WithReportSheet = ({ report, onClose, children }) => (
  <>
    <View aria-hidden={Boolean(report)} inert={Boolean(report)} style={styles.page}>
      {children}
    </View>
    {report && <ReportSheet report={report} onClose={onClose} />}
  </>
);

export default WithReportSheet;
