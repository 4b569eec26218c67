import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SlowMoversReport, StockValueReport } from './HoldingReports';
import { VarianceReport } from './VarianceReport';
import { SegmentedTabs } from '../../components/SegmentedTabs';

const REPORTS = { value: StockValueReport, variance: VarianceReport, slowMovers: SlowMoversReport };

/** The location and category `filters` carry over from one report to the next. */
export function StockReportsScreen({ route }) {
  const { t } = useTranslation();
  const [reportName, setReportName] = useState('value');
  const [filters, setFilters] = useState({ locationId: route.params?.locationId });
  const Report = REPORTS[reportName];
  const options = Object.keys(REPORTS).map((value) => ({ value, label: t(`stockReports.tabs.${value}`) }));

  return (
    <Report
      tabs={<SegmentedTabs options={options} value={reportName} onChange={setReportName} />}
      filters={filters}
      onFilterChange={(changes) => setFilters({ ...filters, ...changes })}
    />
  );
}
