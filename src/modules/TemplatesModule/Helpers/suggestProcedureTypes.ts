import {matchesSearch} from '@core/rules/searchText';

const MAX_SUGGESTIONS = 4;

/** Benchmarks compare surgeons who use the same type, so the editor steers everyone to these spellings. */
const COMMON_PROCEDURE_TYPES = [
  'ACL reconstruction',
  'Appendectomy',
  'Breast lumpectomy',
  'Bunionectomy',
  'Carpal tunnel release',
  'Cataract extraction',
  'Cesarean delivery',
  'Colonoscopy',
  'Cystoscopy',
  'Hysterectomy',
  'Hysteroscopy',
  'Inguinal hernia repair',
  'Knee arthroscopy',
  'Laparoscopic cholecystectomy',
  'Lumbar discectomy',
  'Mastectomy',
  'Myringotomy',
  'Rotator cuff repair',
  'Septoplasty',
  'Shoulder arthroscopy',
  'Thyroidectomy',
  'Tonsillectomy',
  'Total hip arthroplasty',
  'Total knee arthroplasty',
  'Trigger finger release',
  'Upper endoscopy',
  'Ureteroscopy',
  'Ventral hernia repair',
  'Vitrectomy',
];

export default function suggestProcedureTypes(text: string): string[] {
  return text.trim().length < 2
    ? []
    : COMMON_PROCEDURE_TYPES.filter(
        type => type !== text && matchesSearch(type, text),
      ).slice(0, MAX_SUGGESTIONS);
}
