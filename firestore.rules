rules_version = '2';

// The ranges and enums repeat src/domain/limits.ts and src/domain/enums.ts. A test holds them equal.
// No rule calls get() or getAfter(): a batch may make only 20 such calls.
service cloud.firestore {
  function isNumber(value, min, max) {
    return value is number && value >= min && value <= max;
  }

  function isInteger(value, min, max) {
    return value is int && value >= min && value <= max;
  }

  // size() counts an emoji as two UTF-16 units, and the app's schemas count it as one code point.
  function isText(value, maxLength) {
    return value is string && (value.size() <= maxLength || value.replace('(?s).', '.').size() <= maxLength);
  }

  function isOptionalNumber(value, min, max) {
    return value == null || isNumber(value, min, max);
  }

  function isOptionalInteger(value, min, max) {
    return value == null || isInteger(value, min, max);
  }

  function isOptionalText(value, maxLength) {
    return value == null || isText(value, maxLength);
  }

  function isName(value) {
    return isText(value, 200) && value != '';
  }

  function isId(value) {
    return value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
  }

  // The fixed format makes string order equal to time order.
  function isTimestamp(value) {
    return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
  }

  // The fields that this write sets or changes. A field that the server added does not block later edits.
  function getWrittenFields() {
    return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
  }

  function isAudit(data) {
    return isName(data.siteName)
      && isOptionalText(data.client, 200)
      && isOptionalText(data.addressText, 200)
      && data.buildingType in ['office', 'warehouse', 'school', 'retail', 'parking', 'other']
      && data.status in ['draft', 'complete']
      && isTimestamp(data.createdAt);
  }

  function isFloor(data) {
    return isId(data.auditId)
      && isName(data.name)
      && data.sortOrder is int;
  }

  function isSpace(data) {
    return isId(data.auditId)
      && isId(data.floorId)
      && isName(data.name)
      && isOptionalNumber(data.areaValue, 0, 10000000)
      && data.areaUnit in ['ft2', 'm2']
      && isOptionalNumber(data.ceilingHeight, 0, 300)
      && data.heightUnit in ['ft', 'm']
      && isOptionalInteger(data.colorTempK, 1800, 10000)
      && isOptionalInteger(data.voltage, 12, 600)
      && isOptionalNumber(data.hoursPerDay, 0, 24)
      && isOptionalInteger(data.daysPerWeek, 0, 7)
      && isOptionalNumber(data.annualHours, 0, 8760)
      && isOptionalNumber(data.lightLevel, 0, 100000)
      && data.lightUnit in ['fc', 'lux']
      && isOptionalText(data.notes, 4000)
      && data.skipReason in [null, 'no_fixtures', 'no_access']
      && data.sortOrder is int;
  }

  function isFixtureLine(data) {
    return isId(data.auditId)
      && isId(data.spaceId)
      && data.technology in ['t8', 't5', 't12', 'metal_halide', 'hps', 'cfl', 'incandescent', 'halogen', 'led', 'other']
      && isName(data.style)
      && isText(data.size, 200)
      && isInteger(data.lampsPerFixture, 1, 12)
      && isNumber(data.wattsPerFixture, 0.5, 2000)
      && isInteger(data.quantity, 1, 9999)
      && isOptionalInteger(data.voltageOverride, 12, 600)
      && isOptionalNumber(data.hoursOverride, 0, 8760)
      && isOptionalNumber(data.mountHeight, 0, 300)
      && data.mountHeightUnit in ['ft', 'm']
      && data.condition in [null, 'good', 'fair', 'poor', 'failed']
      && isOptionalInteger(data.colorTempK, 1800, 10000)
      && isOptionalText(data.ballast, 200)
      && isOptionalText(data.location, 200)
      && data.hasBatteryBackup is bool
      && isOptionalText(data.notes, 4000)
      && isTimestamp(data.createdAt);
  }

  function isControl(data) {
    return isId(data.auditId)
      && isId(data.spaceId)
      && data.kind in ['existing', 'proposed']
      && data.controlType in ['occupancy_sensor', 'daylight_sensor', 'timer', 'switch', 'dimmer', 'networked', 'other']
      && isInteger(data.quantity, 1, 9999)
      && isOptionalText(data.note, 4000);
  }

  function isPhoto(data) {
    return isId(data.auditId)
      && isId(data.spaceId)
      && (data.fixtureLineId == null || isId(data.fixtureLineId))
      && data.category in ['fixture', 'nameplate', 'ballast', 'ceiling']
      && isOptionalText(data.remotePath, 200)
      && isInteger(data.width, 1, 2048)
      && isInteger(data.height, 1, 2048)
      && isTimestamp(data.takenAt);
  }

  // A deleted photo's file is removed, so its tombstone is final.
  function isPhotoRevival() {
    return resource != null && resource.data.deleted == true && request.resource.data.deleted == false;
  }

  // A write changes only the entry of the device that it names.
  function isPendingUploadsWrite(data) {
    let entries = data.get('pendingUploads', {});
    let storedEntries = resource == null ? {} : resource.data.get('pendingUploads', {});
    let entry = entries.get(data.lastDeviceId, null);
    return entries.diff(storedEntries).affectedKeys().hasOnly([data.lastDeviceId])
      && (entry == null || (entry.keys().hasOnly(['auditIds', 'reportedAt']) && entry.auditIds is list && isTimestamp(entry.reportedAt)));
  }

  function isHead(data) {
    return getWrittenFields().hasOnly(['ownerId', 'revision', 'epoch', 'lastDeviceId', 'pendingUploads'])
      && data.revision is int
      && data.revision == (resource == null ? 0 : resource.data.revision) + 1
      && isText(data.get('epoch', ''), 200)
      && isText(data.get('lastDeviceId', ''), 200)
      && (!('pendingUploads' in getWrittenFields()) || isPendingUploadsWrite(data));
  }

  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    function isOwnerWrite() {
      return isOwner() && request.resource.data.ownerId == uid;
    }

    // `linkFields` name the record's ancestors and never change. `fields` are its other own fields.
    function isRecordWrite(id, linkFields, fields) {
      let data = request.resource.data;
      let editableFields = fields.concat(['id', 'ownerId', 'revision', 'updatedAt', 'deleted']);
      return isOwnerWrite()
        && getWrittenFields().hasOnly(resource == null ? editableFields.concat(linkFields) : editableFields)
        && data.id == id
        && isId(id)
        && data.revision is int
        && data.revision >= 1
        && data.deleted is bool
        && isTimestamp(data.updatedAt)
        && (resource == null || data.updatedAt >= resource.data.updatedAt);
    }

    // The profile holds the plan and the role. Only the server writes it.
    allow get: if isOwner();

    match /sync/head {
      allow get: if isOwner();
      allow create, update: if isOwnerWrite() && isHead(request.resource.data);
    }

    match /audits/{id} {
      allow read: if isOwner();
      allow create, update: if isAudit(request.resource.data)
        && isRecordWrite(id, [], ['siteName', 'client', 'addressText', 'buildingType', 'status', 'createdAt']);
    }

    match /floors/{id} {
      allow read: if isOwner();
      allow create, update: if isFloor(request.resource.data)
        && isRecordWrite(id, ['auditId'], ['name', 'sortOrder']);
    }

    match /spaces/{id} {
      allow read: if isOwner();
      allow create, update: if isSpace(request.resource.data)
        && isRecordWrite(id, ['auditId', 'floorId'], [
          'name', 'areaValue', 'areaUnit', 'ceilingHeight', 'heightUnit', 'colorTempK', 'voltage', 'hoursPerDay',
          'daysPerWeek', 'annualHours', 'lightLevel', 'lightUnit', 'notes', 'skipReason', 'sortOrder'
        ]);
    }

    match /fixtureLines/{id} {
      allow read: if isOwner();
      allow create, update: if isFixtureLine(request.resource.data)
        && isRecordWrite(id, ['auditId', 'spaceId'], [
          'technology', 'style', 'size', 'lampsPerFixture', 'wattsPerFixture', 'quantity', 'voltageOverride', 'hoursOverride',
          'mountHeight', 'mountHeightUnit', 'condition', 'colorTempK', 'ballast', 'location', 'hasBatteryBackup', 'notes', 'createdAt'
        ]);
    }

    match /controls/{id} {
      allow read: if isOwner();
      allow create, update: if isControl(request.resource.data)
        && isRecordWrite(id, ['auditId', 'spaceId'], ['kind', 'controlType', 'quantity', 'note']);
    }

    match /photos/{id} {
      allow read: if isOwner();
      allow create, update: if isPhoto(request.resource.data)
        && isRecordWrite(id, ['auditId', 'spaceId', 'fixtureLineId'], ['category', 'remotePath', 'width', 'height', 'takenAt'])
        && !isPhotoRevival();
    }
  }
}
