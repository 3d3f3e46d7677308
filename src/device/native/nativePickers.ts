import type {UploadFile} from '@core/api/routeTable';
import {LIMITS} from '@core/limits';
import {
  errorCodes,
  isErrorWithCode,
  pick as pickDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
} from 'react-native-image-picker';
import type {FilePickers} from '../DeviceServices';

const MEDIA_OPTIONS: Omit<CameraOptions, 'mediaType'> = {
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
  // Returns JPEG instead of HEIC, which the server cannot read.
  assetRepresentationMode: 'compatible',
  durationLimit: LIMITS.videoSec,
  // A minute at high quality is over the 100 MB limit, and Android has no medium.
  videoQuality: Platform.OS === 'ios' ? 'medium' : 'low',
};

function toUploadFile(
  uri: string,
  name: string,
  sizeBytes: number | undefined,
): UploadFile {
  // Android refuses a part without a type. The server goes by the content.
  return {
    name,
    sizeBytes,
    formDataValue: {uri, name: 'upload', type: 'application/octet-stream'},
  };
}

const nativePickers: FilePickers = {
  async pickMedia(mediaType, source): Promise<UploadFile | null> {
    const {assets, errorCode} = await (
      source === 'camera' ? launchCamera : launchImageLibrary
    )({...MEDIA_OPTIONS, mediaType});
    if (errorCode) {
      throw new Error(`The media picker failed with errorCode "${errorCode}"`);
    }
    const asset = assets?.[0];
    return asset?.uri
      ? toUploadFile(asset.uri, asset.fileName ?? '', asset.fileSize)
      : null;
  },
  async pickSpreadsheet(): Promise<UploadFile | null> {
    try {
      const [{uri, name, size}] = await pickDocuments({
        type: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
      });
      return toUploadFile(uri, name ?? '', size ?? undefined);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

export default nativePickers;
